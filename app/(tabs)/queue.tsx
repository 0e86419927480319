export { QueueScreen as default } from '../../src/features/queue/queue-screen';

export { StaffScreen as default } from '../src/features/staff/staff-screen';

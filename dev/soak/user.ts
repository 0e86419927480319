import type { Approver } from '../../src/lib/handheld/types/documents';
import type { Handheld } from '../../src/lib/handheld/types/handheld';
import { SUPERVISOR, type SampleAccount } from '../sample/accounts';
import type { SimulatedDevice } from './simulated-device';
import type { Simulation } from './simulation';

/** The simulated person at one handheld, for the duration of one step. */
export interface User {
  simulation: Simulation;
  device: SimulatedDevice;
  handheld: Handheld;
}

export const isSupervisor = ({ handheld }: User) => handheld.getStatus().account?.user.role === 'supervisor';

export const getApprover = (user: User): Approver =>
  isSupervisor(user) ? 'self' : { email: SUPERVISOR.email, password: SUPERVISOR.password };

export async function signIn({ handheld }: User, { email, password }: SampleAccount): Promise<void> {
  await handheld.session.signIn({ email, password });
}

export { StaffMemberScreen as default } from '../src/features/staff/staff-member-screen';

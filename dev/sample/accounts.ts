export interface SampleAccount {
  email: string;
  password: string;
  name: string;
  /** The text of the printed badge's barcode. */
  badge: string;
  pin: string;
}

export const OPERATOR: SampleAccount = {
  email: 'operator@dockbeam.test',
  password: 'pallet-jack-2027',
  name: 'Omar Haddad',
  badge: 'DBBADGE5A17C3E09B42D68F1E7A4C20',
  pin: '2468',
};

export const SUPERVISOR: SampleAccount = {
  email: 'supervisor@dockbeam.test',
  password: 'loading-dock-2027',
  name: 'Sanne de Vries',
  badge: 'DBBADGE9C04F7B12E85A3D6047B91E8',
  pin: '1357',
};

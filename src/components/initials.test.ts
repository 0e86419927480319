import { expect, test } from 'vitest';
import { getInitials } from './initials';

test.each([
  ['Omar Haddad', 'OH'],
  ['Sanne de Vries', 'SV'],
  ['María-José Fernández de la Cruz', 'MF'],
  [' jan van dijk ', 'jd'],
  ['Ødegård', 'Ø'],
  ['𠮷田 太郎', '𠮷太'],
])('the initials of %j are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

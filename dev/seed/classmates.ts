import type { NewUser } from './records';

const NAMES: [given: string, family: string][] = [
  ['Aarav Diya Ishaan Meera Rohan', 'Iyer Kapoor Nair Sharma Bose'],
  ['Amara Chidi Ngozi Tunde Zuri', 'Adeyemi Eze Mensah Kamau Diallo'],
  ['Camila Diego Lucía Mateo Inés', 'Castro Herrera Muñoz Ortega Silva'],
  ['Hana Jun Mei Minh Yuna', 'Chen Kim Nguyen Sato Wong'],
  ['Farid Layla Noor Omar Yasmin', 'Aziz Haddad Karimi Rahman Saleh'],
  ['Elsa Jonas Marta Nikola Zoë', 'Berg Fischer Kovač Novak Rossi'],
  ['Chloe Ethan Isla Liam Ruby', 'Bennett Clarke Hughes O’Neill Walsh'],
  ['Adam Leah Maya Noah Sofia', 'Dubois Fernandes Levy Papas Singh-Taylor'],
];

const toAscii = (name: string): string =>
  name
    .normalize('NFD')
    .replace(/[^a-z-]/gi, '')
    .toLowerCase();

/** 200 invented people. */
export const classmates: NewUser[] = NAMES.flatMap(([givenNames, familyNames]) =>
  givenNames.split(' ').flatMap(given =>
    familyNames.split(' ').map(family => ({
      displayName: `${given} ${family}`,
      email: `${toAscii(given)}.${toAscii(family)}@ridgeway.test`,
    })),
  ),
);

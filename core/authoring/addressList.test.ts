import { readAddressList } from './addressList';

const BOTH = ['asha@college.edu', 'ben@college.edu'];

test.each([
  ['commas', 'asha@college.edu, ben@college.edu,'],
  ['semicolons', 'asha@college.edu;ben@college.edu'],
  ['spaces', 'asha@college.edu ben@college.edu'],
  ['Windows lines and empty rows', '\ufeffasha@college.edu\r\n\r\n,,\r\nben@college.edu\r\n'],
  ['a column with its heading', 'E-mail address\nASHA@College.edu\n\u00a0ben@college.edu\u200b'],
  ['whole rows', 'Name\tRoll\tEmail\nAsha Rao\t17\tasha@college.edu\nबेन\t18\tben@college.edu'],
  ['a mail header', 'To: "Rao, Asha" <asha@college.edu>; Ben Li<ben@college.edu>'],
  ['names without brackets', '1. Asha Rao asha@college.edu\n2. Ben Li (ben@college.edu)'],
  ['links and quotes', 'mailto:asha@college.edu\n‘ben@college.edu’'],
  ['a sentence', 'asha@college.edu and ben@college.edu.'],
  ['full-width typing', 'asha＠college.edu，ben@college.edu'],
])('reads %s', (_name, pasted) => {
  expect(readAddressList(pasted)).toEqual({ addresses: BOTH, repeats: 0, unreadable: [] });
});

test('counts repeats, whatever their capitals', () => {
  expect(readAddressList("o'neil@college.edu\nO’Neil@college.edu")).toMatchObject({
    addresses: ["o'neil@college.edu"],
    repeats: 1,
  });
});

test.each([
  'cara.college.edu',
  'cara@college',
  'cara@@college.edu',
  'cara @ college.edu',
  'cara diaz@college.edu',
  'josé@college.edu',
])('reports %s and guesses no address from it', text => {
  expect(readAddressList(BOTH.join(`\n${text}\n`))).toMatchObject({
    addresses: BOTH,
    unreadable: [{ line: 2, text }],
  });
  expect(readAddressList(BOTH.join(`, ${text}, `))).toMatchObject({
    addresses: BOTH,
    unreadable: [{ line: 1, text }],
  });
});

test('reports a row whose address is missing', () => {
  expect(readAddressList('Name,Email\nAsha,asha@college.edu\nBen,').unreadable).toEqual([
    { line: 3, text: 'Ben,' },
  ]);
});

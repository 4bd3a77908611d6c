import { reportFormSchema } from '../../src/domain/reportForm';

const validateComment = comment =>
  reportFormSchema.validateSync({ reason: 'no_outlet', comment }).comment;

test.each([undefined, null, '', 'other'])('rejects the reason %j', reason => {
  expect(() => reportFormSchema.validateSync({ reason, comment: '' })).toThrow(
    'reasonRequired',
  );
});

test.each([
  ['is optional', undefined, ''],
  ['loses control characters', 'a\u0000b\u001b\u007fc', 'abc'],
  ['loses lone surrogates', 'a\ud83db', 'ab'],
  ['keeps its lines apart', 'first\r\nsecond\n', 'first second'],
  ['keeps a joined emoji', '👩‍💻', '👩‍💻'],
  [
    'can have 200 emoji besides control characters',
    '🔌\u0007'.repeat(200),
    '🔌'.repeat(200),
  ],
])('the comment %s', (_name, comment, expected) => {
  expect(validateComment(comment)).toBe(expected);
});

test('rejects a comment of 201 code points', () => {
  expect(() => validateComment('あ'.repeat(201))).toThrow('commentTooLong');
});

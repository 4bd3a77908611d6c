import { parseAreaQuery } from '../../src/domain/areaQuery';

describe.each(['name', 'postalCode'])('a postal code in %s mode', mode => {
  test.each([
    '1500002',
    '150-0002',
    '〒１５０－０００２',
    ' 〒 150ー0002 ',
    '150−0002',
  ])('accepts "%s"', text => {
    expect(parseAreaQuery(text, mode)).toMatchObject({
      query: '1500002',
      error: null,
    });
  });

  test.each(['12ab', '１２ａｂ', '15000021'])('rejects "%s" at once', text => {
    expect(parseAreaQuery(text, mode)).toEqual({
      query: null,
      error: 'postalCodeInvalid',
      isIncomplete: false,
    });
  });

  test.each(['150', '150-000', '〒'])('rejects "%s" only on submit', text => {
    expect(parseAreaQuery(text, mode)).toEqual({
      query: null,
      error: 'postalCodeIncomplete',
      isIncomplete: true,
    });
  });
});

describe('a place name', () => {
  test('is invalid in postalCode mode', () => {
    expect(parseAreaQuery('渋谷', 'postalCode').error).toBe(
      'postalCodeInvalid',
    );
  });

  test.each([
    [' 渋谷 ', '渋谷'],
    ['ｼﾌﾞﾔ', 'シブヤ'],
    ['shibuya station', 'shibuya station'],
    ['21世紀の森', '21世紀の森'],
    ['%%', '%%'],
    ['__', '__'],
  ])('"%s" is sent as "%s"', (text, query) => {
    expect(parseAreaQuery(text, 'name')).toMatchObject({ query, error: null });
  });

  test.each([
    ['', 'nameTooShort'],
    ['a ', 'nameTooShort'],
    ['津', 'nameNeedsSuffix'],
    ['𠮷', 'nameNeedsSuffix'],
  ])('"%s" gives %s on submit', (text, error) => {
    expect(parseAreaQuery(text, 'name')).toEqual({
      query: null,
      error,
      isIncomplete: true,
    });
  });

  test.each([
    [60, null],
    [61, 'nameTooLong'],
  ])('of %i code points gives the error %s', (codePointCount, expected) => {
    expect(parseAreaQuery('𠮷'.repeat(codePointCount), 'name').error).toBe(
      expected,
    );
  });
});

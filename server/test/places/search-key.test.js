import fc from 'fast-check';
import { toKatakana } from 'wanakana';
import { describe, expect, it } from 'vitest';
import { romanizeName } from '../../src/places/romanize.js';
import { createSearchKey } from '../../src/places/search-key.js';

describe('createSearchKey', () => {
  it.each([
    ['霞ヶ関', '霞が関'],
    ['四ツ谷', '四谷'],
    ['御茶ノ水', 'お茶の水'],
    ['龍ケ崎', '竜ヶ崎'],
    ['北２４条', '北二十四条'],
    ['Ōmiya', 'Ohmiya'],
    ['Namba', 'NANBA'],
    ['Hatchōbori', 'hacchoubori'],
    ["Shin'ōkubo", 'Shin-Okubo'],
  ])('gives %s and %s one key', (first, second) => {
    expect(createSearchKey(first)).toBe(createSearchKey(second));
  });

  it.each([
    ['Ohashi', 'Oashi'],
    ['かわ', 'がわ'],
    ['北1条', '北10条'],
  ])('gives %s and %s different keys', (first, second) => {
    expect(createSearchKey(first)).not.toBe(createSearchKey(second));
  });

  it('keeps only letters and digits of any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), text => {
        expect(createSearchKey(text)).toMatch(/^[\p{L}\p{N}]*$/u);
      }),
      { seed: 1 },
    );
  });

  it('gives hiragana and katakana one key', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: fc.constantFrom(...'谷あおかがしっのぱゃん') }),
        text => {
          expect(createSearchKey(toKatakana(text))).toBe(createSearchKey(text));
        },
      ),
      { seed: 1 },
    );
  });
});

describe('romanizeName', () => {
  it.each([
    ['道玄坂', 'ドウゲンザカ', 'Dogenzaka'],
    ['中央', 'チュウオウ', 'Chuo'],
    ['丸の内', 'マルノウチ', 'Marunouchi'],
    ['松浦', 'マツウラ', 'Matsuura'],
    ['大岡山', 'オオオカヤマ', 'Ookayama'],
    ['広尾', 'ヒロオ', 'Hiroo'],
    ['青梅', 'オウメ', 'Ome'],
    ['北一条西', 'キタ1ジョウニシ', 'Kita-1-jo-nishi'],
  ])('spells %s (%s) as %s', (name, reading, expectedName) => {
    expect(romanizeName(name, reading)).toBe(expectedName);
  });
});

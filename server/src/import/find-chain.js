import { CHAINS } from './chain-table.js';
import { createMatchKey } from './text.js';

// A shorter chain name, such as ガスト, also starts unrelated words.
const MIN_UNSPACED_NAME_LENGTH = 4;

const CHAINS_BY_WIKIDATA_ID = new Map(
  CHAINS.filter(chain => chain.wikidataId).map(chain => [
    chain.wikidataId,
    chain,
  ]),
);
const CHAINS_BY_NAME_KEY = new Map(
  CHAINS.flatMap(chain =>
    [chain.nameEn, ...chain.names].map(name => [createMatchKey(name), chain]),
  ),
);

/** Returns the entry of CHAINS for a record. Its name decides only when it has no brand. */
export function findChain({ wikidataId, brand, name }) {
  return (
    CHAINS_BY_WIKIDATA_ID.get(wikidataId) ??
    (brand
      ? CHAINS_BY_NAME_KEY.get(createMatchKey(brand))
      : findChainByStoreName(name))
  );
}

/** Accepts `デニーズ`, `デニーズ 調布` and `デニーズ調布店`. */
function findChainByStoreName(name) {
  const words = name.split(' ');
  return words.length === 1 && name.endsWith('店')
    ? findChainByLongestPrefix(
        [...createMatchKey(name)],
        MIN_UNSPACED_NAME_LENGTH,
      )
    : findChainByLongestPrefix(words.map(createMatchKey), 1);
}

function findChainByLongestPrefix(keyParts, minPartCount) {
  for (let count = keyParts.length; count >= minPartCount; count--) {
    const chain = CHAINS_BY_NAME_KEY.get(keyParts.slice(0, count).join(''));
    if (chain) {
      return chain;
    }
  }
  return undefined;
}

import { createErrorResponse } from './errorResponse.mjs';

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 60;
const MAX_PLACE_COUNT = 20;

/** Maps 渋谷駅 to 渋谷, "Shibuya Station" to shibuya and 〒１５０－０００２ to 1500002. */
function createSearchKey(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s〒-]/g, '')
    .replace(/(駅|station)$/, '');
}

/** Matches prefixes of `name` and `nameEn`, exact matches first. Unlike the real server, it has no kana readings. */
function findPlaces(places, queryKey) {
  const filterPlaces = isMatch =>
    places.filter(({ name, nameEn }) =>
      [name, nameEn].filter(Boolean).map(createSearchKey).some(isMatch),
    );
  const matches = new Set([
    ...filterPlaces(key => key === queryKey),
    ...filterPlaces(key => key.startsWith(queryKey)),
  ]);
  return [...matches].slice(0, MAX_PLACE_COUNT);
}

export function getPlaces(places, { q = '' }) {
  const queryLength = [...q.trim()].length;
  if (queryLength < MIN_QUERY_LENGTH || queryLength > MAX_QUERY_LENGTH) {
    return createErrorResponse(
      422,
      `q: must have ${MIN_QUERY_LENGTH} to ${MAX_QUERY_LENGTH} characters`,
    );
  }
  const queryKey = createSearchKey(q);
  return {
    status: 200,
    body: { places: queryKey === '' ? [] : findPlaces(places, queryKey) },
  };
}

/** @param {import('../api/schema').Place} place Has no id of its own. */
export function getPlaceKey({ placeType, name, lat, lng }) {
  return [placeType, name, lat, lng].join('/');
}

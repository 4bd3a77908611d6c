import isPointInPolygon from 'point-in-polygon';
import japanOutline from '../config/japanOutline.json';

export function isInJapan({ lat, lng }) {
  return japanOutline.some(ring => isPointInPolygon([lng, lat], ring));
}

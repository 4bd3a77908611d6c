import baseMap from '../../data/baseMap.json';
import { toScreenPoint, toWorldPoint } from './projection';

const LIGHT_COLORS = {
  sea: '#C9DDEE',
  land: '#F1F1EC',
  rail: '#BFC3D6',
  label: '#535C85',
};
const DARK_COLORS = {
  sea: '#0C1424',
  land: '#1C1F2B',
  rail: '#3A4160',
  label: '#A3ACD1',
};

const LABEL_WIDTH = 64;
const LABEL_HEIGHT = 24;
const MIN_SCALE_FOR_STATIONS = 2 ** 16;
/** The coastline is coarse, so at a large scale it would put seaside streets in the water. */
const MAX_SCALE_FOR_COASTLINE = 2 ** 21;

const projectPath = path =>
  path.map(([lng, lat]) => toWorldPoint({ lat, lng }));
const landPaths = baseMap.land.map(projectPath);
const railPaths = baseMap.railLines.map(projectPath);
const stations = baseMap.stations.map(station => ({
  name: station.name,
  ...toWorldPoint(station),
}));

/** Draws the coastline, rail lines and stations. */
export function drawBaseMap(canvas, camera, viewport, isDark) {
  const { clientWidth: width, clientHeight: height } = canvas;
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  canvas.width = width * devicePixelRatio;
  canvas.height = height * devicePixelRatio;
  const context = canvas.getContext('2d');
  context.scale(devicePixelRatio, devicePixelRatio);

  function tracePaths(paths) {
    context.beginPath();
    for (const path of paths) {
      const [start, ...rest] = path.map(point =>
        toScreenPoint(point, camera, viewport),
      );
      context.moveTo(start.x, start.y);
      rest.forEach(({ x, y }) => context.lineTo(x, y));
    }
  }

  context.fillStyle =
    camera.scale > MAX_SCALE_FOR_COASTLINE ? colors.land : colors.sea;
  context.fillRect(0, 0, width, height);
  context.fillStyle = colors.land;
  tracePaths(landPaths);
  context.fill();

  const showsStations = camera.scale >= MIN_SCALE_FOR_STATIONS;
  Object.assign(context, {
    strokeStyle: colors.rail,
    lineWidth: showsStations ? 2.5 : 1,
    lineJoin: 'round',
  });
  tracePaths(railPaths);
  context.stroke();

  if (showsStations) {
    Object.assign(context, {
      strokeStyle: colors.label,
      lineWidth: 1,
      font: '11px MPLUS1p-Regular, sans-serif',
    });
    const labelledPoints = [];
    for (const station of stations) {
      const { x, y } = toScreenPoint(station, camera, viewport);
      const overlapsLabel = point =>
        Math.abs(point.x - x) < LABEL_WIDTH &&
        Math.abs(point.y - y) < LABEL_HEIGHT;
      if (
        x > 0 &&
        x < width &&
        y > 0 &&
        y < height &&
        !labelledPoints.some(overlapsLabel)
      ) {
        labelledPoints.push({ x, y });
        context.beginPath();
        context.arc(x, y, 3.5, 0, 2 * Math.PI);
        context.fillStyle = colors.land;
        context.fill();
        context.stroke();
        context.fillStyle = colors.label;
        context.fillText(station.name, x + 7, y + 13);
      }
    }
  }
}

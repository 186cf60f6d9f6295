import { describeWeatherCode } from './weatherCodes';

it.each([
  [0, 'clear', 'Clear'],
  [3, 'cloudy', 'Overcast'],
  [48, 'fog', 'Fog'],
  [53, 'drizzle', 'Drizzle'],
  [61, 'rain', 'Light rain'],
  [75, 'snow', 'Heavy snow'],
  [80, 'rain', 'Showers'],
  [86, 'snow', 'Snow showers'],
  [97, 'thunderstorm', 'Thunderstorm'],
  [250, 'cloudy', 'Changeable'],
])('describes code %d as %s', (code, kind, label) => {
  expect(describeWeatherCode(code)).toEqual({ kind, label });
});

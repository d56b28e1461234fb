/** Colours of route drawings and the flyover, which are the same in every palette. */
export const ROUTE_COLORS = {
  zenith: '#17132B',
  upperSky: '#3B2142',
  lowerSky: '#96443F',
  horizon: '#E88C4E',
  haze: '#6B3530',
  farGround: '#2E1B1F',
  ground: '#16110D',
  glow: '#FF8A24',
  line: '#FFAE52',
  highlight: '#FFF3D6',
  remaining: '#D9C6BE',
};

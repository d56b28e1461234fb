// Jest draws nothing, so each SVG element is a host element, without the library's costly prop conversion.
export const Circle = 'Circle';
export const Defs = 'Defs';
export const Ellipse = 'Ellipse';
export const G = 'G';
export const Line = 'Line';
export const LinearGradient = 'LinearGradient';
export const Path = 'Path';
export const Polygon = 'Polygon';
export const Polyline = 'Polyline';
export const RadialGradient = 'RadialGradient';
export const Rect = 'Rect';
export const Stop = 'Stop';
export const Svg = 'Svg';

export default Svg;

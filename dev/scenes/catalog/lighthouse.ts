import { createRoughLine } from '../drawing/geometry';
import { drawGlitter, drawLamp, drawSun } from '../drawing/lights';
import type { ScenePainter } from '../drawing/ScenePainter';
import { drawBirds, drawGrass } from '../drawing/silhouettes';

export function drawLighthouse(painter: ScenePainter): void {
  painter.drawGradient(
    [0, 0, 400, 186],
    ['#2c5c8c', '#7f9cb8', '#f0bca0', '#ffc880'],
  );
  painter.drawNoise([0, 0, 400, 150], {
    color: '#44506e',
    frequency: [0.006, 0.024],
    opacities: [0.9, 0.7, 0],
  });
  painter.drawNoise([0, 20, 400, 156], {
    color: '#ffd4b0',
    frequency: [0.007, 0.05],
    opacities: [0, 0.9, 0],
  });
  drawSun(painter, [84, 164], 8, '#ff9c48');
  painter.drawGradient([0, 184, 400, 116], ['#8c8c9c', '#2c6078', '#0f3448']);
  painter.drawNoise([0, 184, 400, 116], {
    color: '#0a2438',
    frequency: [0.035, 0.32],
    opacities: [0.3, 1],
  });
  drawGlitter(painter, [34, 184, 100, 100], '#ffc888');
  painter.drawNoise([0, 226, 400, 74], {
    color: { from: [90, 0], to: [210, 0], colors: ['#f4f0ea00', '#f4f0ea'] },
    frequency: [0.04, 0.16],
    range: [0.45, 0.65],
    opacities: [0, 0.9, 0.8],
  });
  painter.drawGroup({ origin: [292, 162] }, () => drawBuildings(painter));
  drawCliff(painter);
  drawBirds(painter, [130, 84, 100, 50], 6, '#33303f');
}

function drawBuildings(painter: ScenePainter): void {
  painter.drawPath(
    'M0-97L-270-136V-72Z',
    { from: [0, 0], to: [-260, 0], colors: ['#fff0c0b0', '#fff0c000'] },
    { blur: 3, blendMode: 'Screen' },
  );
  painter.drawRect([12, -20, 48, 24], {
    from: [12, 0],
    to: [60, 0],
    colors: ['#d8c0b0', '#8c8498'],
  });
  painter.drawPath('M9-19L18-33H46V-39H51V-33H55L64-19Z', '#7c2c28');
  for (const x of [24, 44]) {
    painter.drawRect([x, -14, 5, 7], '#ffd884');
  }
  painter.drawGroup({ clipPath: 'M-16 4L-9-88H9L16 4Z' }, () => {
    painter.drawRect([-16, -88, 32, 92], '#fff0dc');
    painter.drawPath(
      'M-16-70q16-3 32 0v17q-16-3-32 0ZM-16-35q16-2 32 0v17q-16-2-32 0Z',
      '#d03424',
    );
    painter.drawRect([-16, -88, 32, 92], {
      from: [-8, 0],
      to: [14, 0],
      colors: ['#1c204000', '#1c2040a8'],
    });
    painter.drawPath('M-3-47h3v6h-3ZM-3-81h3v5h-3Z', '#2a2434');
  });
  painter.drawRect([-6, -104, 12, 15], '#ffcf70');
  painter.drawPath('M-9-103Q0-116 9-103ZM-13-90H13L10-86H-10Z', '#2a2030');
  painter.drawPath(
    'M-12-90V-95H12V-90M-6-90V-104M6-90V-104M0-109V-116',
    '#2a2030',
    { strokeWidth: 0.7 },
  );
  drawLamp(painter, [0, -98], 4, '#ffc060');
}

function drawCliff(painter: ScenePainter): void {
  const outline = createRoughLine(
    painter,
    '150,304 178,268 204,256 216,212 238,192 250,165 300,161 350,162 400,154',
    0.12,
  );
  painter.drawGroup({ clipPath: `${outline}V304Z` }, () => {
    const bounds = [140, 144, 260, 160] as const;
    painter.drawRect(bounds, {
      from: [200, 200],
      to: [330, 270],
      colors: ['#c88450', '#5c4038', '#241e28'],
    });
    painter.drawNoise(bounds, {
      color: '#17121c',
      frequency: [0.07, 0.035],
      range: [0.46, 0.6],
      opacities: [0.5, 0.85],
    });
    painter.drawNoise(bounds, {
      color: '#e0a87050',
      frequency: [0.05, 0.25],
      range: [0.52, 0.66],
    });
    painter.drawPath(
      `${createRoughLine(painter, '236,176 290,182 340,196 400,204', 0.16)}V140H236Z`,
      { from: [240, 160], to: [330, 230], colors: ['#8c9038', '#2c4424'] },
    );
  });
  drawGrass(painter, [252, 164, 148, 18], {
    count: 400,
    maxHeight: 7,
    colors: ['#9c9c44', '#4c6028', '#35481f'],
  });
}

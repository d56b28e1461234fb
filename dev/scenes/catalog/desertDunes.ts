import { listFractions } from '../drawing/geometry';
import { drawSun } from '../drawing/lights';
import type { ScenePainter } from '../drawing/ScenePainter';
import { drawFigure } from '../drawing/silhouettes';

/** From the farthest dune to the nearest. Each shadow starts at its dune's crest. */
const DUNES = [
  {
    outline:
      'M0 132Q50 130 96 118Q150 134 220 128Q280 122 318 112Q360 126 400 128',
    shadow:
      'M96 116Q110 132 70 170H300L220 128V116ZM318 110Q326 128 290 170H400V110Z',
    litColor: '#f6bc88',
    shadowColor: '#cf9488',
  },
  {
    outline: 'M0 158Q90 156 176 128Q250 156 400 150',
    shadow: 'M176 126C196 146 150 152 168 220H400V126Z',
    litColor: '#f4a662',
    shadowColor: '#ac6c68',
  },
  {
    outline: 'M0 176Q24 170 48 160Q130 196 240 200H400',
    shadow: 'M48 158C66 180 20 196 44 240H300V158Z',
    litColor: '#f09a50',
    shadowColor: '#8c5054',
  },
  {
    outline: 'M0 246C110 232 200 180 282 158Q340 186 400 194',
    shadow: 'M282 156C312 196 216 222 262 300H400V156Z',
    litColor: '#f59440',
    shadowColor: '#5e3040',
  },
];

export function drawDesertDunes(painter: ScenePainter): void {
  painter.drawGradient([0, 0, 400, 140], ['#4f86b4', '#c4b4b4', '#ffcc90']);
  painter.drawNoise([0, 0, 400, 110], {
    color: '#ffdcc0',
    frequency: [0.005, 0.05],
    opacities: [0.6, 0.8, 0],
  });
  drawSun(painter, [52, 98], 9, '#ffa858');
  for (const { outline, shadow, litColor, shadowColor } of DUNES) {
    painter.drawGroup({ clipPath: `${outline}V300H0Z` }, () => {
      painter.drawGradient(
        [0, 110, 400, 190],
        ['#ffd09a', litColor, '#c05c24'],
      );
      painter.drawPath(
        shadow,
        { from: [0, 110], to: [0, 230], colors: ['#c48c84', shadowColor] },
        { blur: 0.5 },
      );
    });
  }
  painter.drawGroup({ clipPath: `${DUNES.at(-1)?.outline}V300H0Z` }, () =>
    painter.drawGroup({ origin: [0, 130], rotationDegrees: 12 }, () =>
      painter.drawNoise([0, -20, 440, 200], {
        color: '#5c2414',
        frequency: [0.03, 0.4],
        range: [0.48, 0.7],
        opacities: [0, 0.25, 0.6],
      }),
    ),
  );
  listFractions(30).forEach((fraction, index) => {
    const size = 0.5 + fraction * 1.8;
    const x =
      250 -
      130 * fraction +
      22 * Math.sin(fraction * 5) +
      (index % 2) * size * 3;
    painter.drawEllipse(
      [x, 180 + 124 * fraction ** 1.5],
      [size * 1.3, size * 0.6],
      '#7c3418',
      { opacity: 0.7, blur: 0.4 },
    );
  });
  painter.drawPath('M252 177L288 184', '#5e3040', {
    strokeWidth: 2,
    blur: 0.8,
    opacity: 0.6,
  });
  drawFigure(painter, 'standing', [252, 177], 27, '#341a20');
  painter.drawGlow([52, 110], 190, '#ff9850', 0.4);
}

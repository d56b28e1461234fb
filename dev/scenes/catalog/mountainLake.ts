import type { ScenePainter } from '../drawing/ScenePainter';

export function drawMountainLake(painter: ScenePainter): void {
  painter.drawGradient([0, 0, 300, 215], ['#3f7fb8', '#8dbbd9', '#f3dcc0']);
  painter.drawNoise([0, 0, 300, 170], {
    color: '#fff3e4',
    frequency: [0.008, 0.028],
    opacities: [0.8, 1, 0],
  });
  painter.drawPath('M0 170L90 95L150 150L210 110L300 175V215H0Z', '#5b6c8a');
  painter.drawReflection(212, 3);
}

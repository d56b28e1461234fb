import moment from 'moment';
import { useEffect, useState } from 'react';

const CLOCK_INTERVAL_MS = 5_000;

function formatCurrentTime(): string {
  return moment().format('HH:mm');
}

export function SystemBars({ isOffline }: { isOffline: boolean }) {
  const [time, setTime] = useState(formatCurrentTime);

  useEffect(() => {
    const timer = setInterval(
      () => setTime(formatCurrentTime()),
      CLOCK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <div className="status-bar" aria-hidden>
        {time}
        <svg viewBox="0 0 74 13" fill="currentColor">
          <g opacity={isOffline ? 0.25 : 1}>
            {[4, 6.5, 9, 12].map((height, index) => (
              <rect
                key={height}
                x={index * 5}
                y={12.5 - height}
                width={3.2}
                height={height}
                rx={1}
              />
            ))}
            <path
              d="M25.5 4.6a10.6 10.6 0 0 1 15 0M28.6 8a6.2 6.2 0 0 1 8.8 0"
              fill="none"
              stroke="currentColor"
              strokeWidth={2}
              strokeLinecap="round"
            />
            <circle cx={33} cy={11} r={1.7} />
          </g>
          <rect
            x={48}
            y={0.5}
            width={23}
            height={12}
            rx={3.6}
            fill="none"
            stroke="currentColor"
            opacity={0.5}
          />
          <rect x={50} y={2.5} width={16} height={8} rx={2} />
          <rect x={72.3} y={4.5} width={1.5} height={4} rx={0.7} />
        </svg>
      </div>
      <div className="home-indicator" />
    </>
  );
}

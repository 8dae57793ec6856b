import Svg, { Path } from 'react-native-svg';
import { useTheme } from './theme';

const PATHS = {
  add: 'M12 5v14M5 12h14',
  aim: 'M12 5a7 7 0 1 0 0 14 7 7 0 0 0 0-14zM12 2v6M12 16v6M2 12h6M16 12h6',
  alert: 'M12 3 2 20h20L12 3zM12 10v4M12 17v.01',
  back: 'M15 5l-7 7 7 7',
  check: 'M5 13l4 4L19 7',
  close: 'M6 6l12 12M18 6 6 18',
  cluster: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM3 12h18M12 3c-5 5-5 13 0 18M12 3c5 5 5 13 0 18',
  down: 'M6 9l6 6 6-6',
  export: 'M12 15V3M7 8l5-5 5 5M4 15v5h16v-5',
  import: 'M12 3v12M7 10l5 5 5-5M4 15v5h16v-5',
  info: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 11v5M12 8v.01',
  locked: 'M5 11h14v10H5zM8 11V7a4 4 0 0 1 8 0v4',
  log: 'M5 3h14v18H5zM9 8h6M9 12h6M9 16h3',
  microphone: 'M9 6a3 3 0 0 1 6 0v5a3 3 0 0 1-6 0zM5 11a7 7 0 0 0 14 0M12 18v3',
  search: 'M10.5 4a6.5 6.5 0 1 0 0 13 6.5 6.5 0 0 0 0-13zM15.5 15.5 21 21',
  settings: 'M4 7h9M17 7h3M4 17h3M11 17h9M13 4.5h4v5h-4zM7 14.5h4v5H7z',
  setup: 'M9 3v5M15 3v5M6 8h12v4a6 6 0 0 1-12 0zM12 18v3',
  station: 'M2 18h3l2-7 2 7h2l2-14 2 14h2l1.5-4 1.5 4h2',
  transmit:
    'M12 10v11M12 9v.01M8.5 5.5a5 5 0 0 0 0 7M15.5 5.5a5 5 0 0 1 0 7M5.5 3a9 9 0 0 0 0 12M18.5 3a9 9 0 0 1 0 12',
  trash: 'M4 7h16M9 7V4h6v3M6 7l1 14h10l1-14',
  undo: 'M8 4 4 8l4 4M4 8h10a6 6 0 0 1 0 12H9',
  unlocked: 'M5 11h14v10H5zM8 11V6a4 4 0 0 1 8-1',
  up: 'M6 15l6-6 6 6',
};

/** @typedef {keyof typeof PATHS} IconName */

/** Decoration only: the control around it carries the label. @param {{ name: IconName, size?: number, color?: import('./theme').ColorName }} props */
export function Icon({ name, size = 22, color = 'text' }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={{ flexShrink: 0 }}>
      <Path
        d={PATHS[name]}
        fill="none"
        stroke={colors[color]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

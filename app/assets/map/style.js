/** The colours are variables that main.js sets from the theme. */
export const STYLE = `
html, body { height: 100%; margin: 0; overflow: hidden; font: 600 12px system-ui, sans-serif; user-select: none; -webkit-user-select: none; -webkit-tap-highlight-color: transparent; }
canvas, .markers { position: absolute; top: 0; left: 0; width: 100%; height: 100%; overflow: hidden; }
.markers { touch-action: none; cursor: grab; }
button { width: 44px; height: 44px; padding: 0; border: 0; background: none; font: inherit; cursor: pointer; }
button:active { opacity: 0.6; }
.marker, .home { position: absolute; top: -22px; left: -22px; display: flex; align-items: center; justify-content: center; width: 44px; height: 44px; touch-action: none; }
.marker span { box-sizing: border-box; min-width: 22px; padding: 0 4px; border: 1px solid var(--ground); border-radius: 4px; background: var(--accent); color: var(--ground); line-height: 20px; pointer-events: none; }
.marker[aria-pressed='true'] span { background: var(--ground); color: var(--text); border-color: var(--text); box-shadow: 0 0 0 2px var(--text); }
.home { pointer-events: none; }
.home::before { content: ''; width: 28px; height: 28px; border: 2px solid var(--good); border-radius: 50%; background: radial-gradient(var(--good) 4px, transparent 5px); }
.zoom { position: absolute; bottom: 8px; right: 8px; display: flex; gap: 4px; }
.zoom button { border: 1px solid var(--edge); border-radius: 4px; background: var(--ground); color: var(--text); font-size: 22px; font-weight: 400; }
`;

// Renders the launcher, notification and splash images from logo.svg. Needs `rsvg-convert`.
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";

const ASSET_DIRECTORY = path.resolve(import.meta.dirname, "../src/assets");
const LOGO_COLOR = "#E2BE62";

const DEFINITIONS = `
  <radialGradient id="plum" cx="0.5" cy="0.2" r="0.95">
    <stop offset="0" stop-color="#4E3975"/>
    <stop offset="0.5" stop-color="#2B1F45"/>
    <stop offset="1" stop-color="#0C0C1B"/>
  </radialGradient>
  <linearGradient id="gold" gradientUnits="userSpaceOnUse" x1="10" y1="4" x2="36" y2="46">
    <stop offset="0" stop-color="#FBF3DC"/>
    <stop offset="0.35" stop-color="#F3DC9B"/>
    <stop offset="1" stop-color="#D4A73C"/>
  </linearGradient>`;
const BACKGROUND = `<rect width="100" height="100" fill="url(#plum)"/>`;

const logo = readFileSync(path.join(ASSET_DIRECTORY, "logo.svg"), "utf8");
const goldLogo = logo.replaceAll(LOGO_COLOR, "url(#gold)");
const whiteLogo = logo.replaceAll(LOGO_COLOR, "#FFFFFF");
// The regular strokes are too thin for the status bar's 24 dp.
const boldWhiteLogo = whiteLogo
  .replace('stroke-width="2"', 'stroke-width="3.6"')
  .replace('stroke-width="1.3"', 'stroke-width="2.2"')
  .replace('stroke="none"', 'stroke-width="1.4"');

function centerLogo(logoSvg, sizePercent) {
  const offset = (100 - sizePercent) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${sizePercent / 100})">${logoSvg}</g>`;
}

function renderPng(fileName, sizePixels, content) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <defs>${DEFINITIONS}</defs>${content}
  </svg>`;
  const outputPath = path.join(ASSET_DIRECTORY, fileName);
  execFileSync("rsvg-convert", [`--width=${sizePixels}`, `--output=${outputPath}`], { input: svg });
}

renderPng("icon.png", 1024, BACKGROUND + centerLogo(goldLogo, 72));
// Android may crop an adaptive icon to a circle of 61% of its width.
renderPng("adaptive-icon-background.png", 432, BACKGROUND);
renderPng("adaptive-icon-foreground.png", 432, centerLogo(goldLogo, 47));
renderPng("adaptive-icon-monochrome.png", 432, centerLogo(whiteLogo, 47));
renderPng("splash-icon.png", 1024, centerLogo(goldLogo, 100));
renderPng("notification-icon.png", 96, centerLogo(boldWhiteLogo, 100));

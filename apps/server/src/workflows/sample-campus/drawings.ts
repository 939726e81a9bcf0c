function cloth(ground: string, tile: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <pattern id="tile" width="300" height="300" patternUnits="userSpaceOnUse">
      <rect width="300" height="300" fill="${ground}"/>${tile}
    </pattern>
    <rect width="1200" height="900" fill="url(#tile)"/>
  </svg>`;
}

const ring = (radius: number) =>
  `<circle cx="150" cy="150" r="${radius}" fill="none" stroke="#DCE6F5" stroke-width="12" stroke-dasharray="20 7"/>`;

const diamond = (reach: number, colour: string) =>
  `<path d="M150 ${150 - reach}l${reach} ${reach}l-${reach} ${reach}l-${reach} -${reach}z" fill="${colour}"/>`;

export const DRAWINGS = {
  rings: cloth('#1B2A5C', [25, 60, 95, 130].map(ring).join('')),
  diamonds: cloth(
    '#0A4630',
    diamond(140, '#F2A91E') + diamond(100, '#0A4630') + diamond(55, '#F7F4E8'),
  ),
};

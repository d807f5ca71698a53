const SCENES = [
  { sky: '#EBD9BE', far: '#A9B7A9', near: '#7F9C83', ground: '#B9C08F', sunX: 120 },
  { sky: '#CBD9DB', far: '#A3B3AE', near: '#7C9A86', ground: '#AFBE8E', sunX: 280 },
  { sky: '#E8C8AC', far: '#B0AFA3', near: '#84977C', ground: '#BDBB88', sunX: 170 },
  { sky: '#D5DFCD', far: '#9FB2A5', near: '#6F917A', ground: '#A9B985', sunX: 230 },
];

/** Returns the stored URI of one of the drawn sample photos. */
export function createSamplePhotoUri(index: number): string {
  return `photos/sample-${index}.jpg`;
}

/** Draws a landscape for a sample photo's URI. Returns null for any other URI. */
export function drawSamplePhoto(photoUri: string): string | null {
  const match = /sample-(\d+)/.exec(photoUri);
  const index = Number(match?.[1]);
  const scene = SCENES[index % SCENES.length];
  if (!scene) return null;

  const trees = [18, 62, 104, 296, 340, 384].map((x, treeIndex) => {
    const scale = 0.8 + ((treeIndex * 7 + index * 3) % 5) * 0.14;
    return `<path transform="translate(${x} ${196 + (treeIndex % 2) * 14}) scale(${scale})" fill="${treeIndex % 3 ? '#2F5843' : '#3F6B50'}" d="M0-92l16 30H8l16 28h-9L32 0h-64l17-34h-9l16-28h-8z"/>`;
  });
  const peakX = 130 + (index % 4) * 45;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300" width="400" height="300"><path fill="${scene.sky}" d="M0 0h400v300H0z"/><circle cx="${scene.sunX}" cy="92" r="22" fill="#FBF2DE"/><path fill="${scene.far}" d="M0 128l70 12L${peakX} ${92 + (index % 3) * 12}l70 42L400 124v176H0z"/><path fill="${scene.near}" d="M0 160l110-8 90-14 100 20 100-8v150H0z"/><path fill="${scene.ground}" d="M0 184q200-18 400 0v116H0z"/>${trees.join('')}</svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

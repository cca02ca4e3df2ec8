// Derives every icon and launch image from src/assets/logo.svg. Run it with `npm run icons`.
import {XMLParser} from 'fast-xml-parser';
import {readFileSync, writeFileSync} from 'node:fs';
import sharp from 'sharp';

interface Logo {
  rect: {fill: string};
  g: {path: {d: string; fill: string}[]};
}

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/GalliHaat/Images.xcassets';
/** Android 7 has no adaptive icons. */
const LEGACY_ICON_SIZES = {mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192};
/** Keeps the mark inside the central 66 dp of the 108 dp layer, which no launcher mask crops. */
const ADAPTIVE_ICON_SCALE = 0.7;
const LAUNCH_LOGO_POINTS = 200;

const logoSvg = readFileSync('src/assets/logo.svg', 'utf8');
const markSvg = logoSvg.replace(/<rect id="background".*?\/>/, '');
const logo: Logo = new XMLParser({ignoreAttributes: false, attributeNamePrefix: ''}).parse(
  logoSvg,
).svg;

function renderSvg(svg: string, size: number): ReturnType<typeof sharp> {
  return sharp(Buffer.from(svg)).resize(size);
}

function buildVectorDrawable(): string {
  const paths = logo.g.path.map(
    ({d, fill}) =>
      `<path android:fillColor="${fill}" android:fillType="evenOdd" android:pathData="${d}" />`,
  );
  return `<!-- Generated from src/assets/logo.svg by scripts/generateIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="1024" android:viewportHeight="1024">
    <group android:pivotX="512" android:pivotY="512"
        android:scaleX="${ADAPTIVE_ICON_SCALE}" android:scaleY="${ADAPTIVE_ICON_SCALE}">
        ${paths.join('\n        ')}
    </group>
</vector>
`;
}

async function generateIcons(): Promise<void> {
  await renderSvg(logoSvg, 384).png({palette: true}).toFile('src/assets/logo.png');

  writeFileSync(`${ANDROID_RESOURCES}/drawable/ic_launcher_foreground.xml`, buildVectorDrawable());
  for (const [density, size] of Object.entries(LEGACY_ICON_SIZES)) {
    await renderSvg(logoSvg, size).toFile(`${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`);
  }

  // The App Store requires a square icon without an alpha channel.
  await renderSvg(markSvg, 1024)
    .flatten({background: logo.rect.fill})
    .toFile(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`);
  for (const scale of [2, 3]) {
    const outputPath = `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`;
    await renderSvg(markSvg, LAUNCH_LOGO_POINTS * scale).toFile(outputPath);
  }
}

generateIcons();

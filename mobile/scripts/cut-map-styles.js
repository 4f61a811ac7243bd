const { readFile } = require('node:fs/promises');
const saveCut = require('./save-cut');

const STYLES = require.resolve('leaflet/dist/leaflet.css');

/** Writes Leaflet's styles without the pictures of its stock marker and layer switch, which Metro can't bundle. */
module.exports = async function cutMapStyles() {
  const css = (await readFile(STYLES, 'utf8')).replaceAll(/background-image: url\(images\/.+?\);/g, '');
  return saveCut('leaflet.css', css);
};

import fs from 'node:fs';
import path from 'node:path';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

const isSelected = (area, sceneName, filter) => {
  const [filterArea, namePrefix = ''] = filter.split('/');
  return area === filterArea && sceneName.startsWith(namePrefix);
};

/** Loads the scenes that match one of `filters` (`area` or `area/name-prefix`), or all for none. */
export const loadScenes = filters => {
  const areas = fs.readdirSync(SCENE_DIRECTORY).map(fileName => path.basename(fileName, '.js'));
  const filterAreas = filters.map(filter => filter.split('/')[0]);

  const scenes = areas
    .filter(area => filters.length === 0 || filterAreas.includes(area))
    .flatMap(area =>
      require(path.join(SCENE_DIRECTORY, area))
        .scenes.filter(
          ({ name }) => filters.length === 0 || filters.some(item => isSelected(area, name, item))
        )
        .map(scene => ({ ...scene, id: `${area}-${scene.name}` }))
    );
  if (scenes.length === 0) {
    throw new Error(`No scene matches "${filters.join(' ')}". The areas are: ${areas.join(', ')}`);
  }
  return scenes;
};

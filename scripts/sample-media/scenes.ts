import type { ClipName } from '../../dev/samples/clips';
import { HAIRSTYLES } from './hairstyles';
import { drawCoffeeTable, drawFloorPlan, drawRoadmapBoard, drawWorkshop } from './indoor-scenes';
import { drawLaunchSite, drawMountainLake, drawStorefront } from './outdoor-scenes';
import { createPresenterScene, type Presenter } from './presenter';
import { drawCafe, drawOffice, drawStudio } from './rooms';
import type { Scene } from './svg';

const LIGHT_SKIN = { skin: '#f8d0b4', skinShadow: '#e2a98a' };
const TAN_SKIN = { skin: '#e6b088', skinShadow: '#c98c64' };
const BROWN_SKIN = { skin: '#c58a5c', skinShadow: '#a36a42' };
const DARK_SKIN = { skin: '#96603f', skinShadow: '#74452b' };

const ALEX: Presenter = {
  ...TAN_SKIN,
  hairColor: '#3b2620',
  hairstyle: HAIRSTYLES.quiff,
  shirtColor: '#f7f1e6',
  jacketColor: '#27406e',
};

export const SCENES: Record<ClipName, Scene> = {
  camera: createPresenterScene(ALEX, drawStudio('#3f8f8a', '#1f5558')),
  alex: createPresenterScene(ALEX, drawOffice('#f7d9b5', '#e8a87c')),
  maya: createPresenterScene(
    {
      ...DARK_SKIN,
      hairColor: '#1d1416',
      hairstyle: HAIRSTYLES.curls,
      shirtColor: '#f4b63f',
      hasEarrings: true,
    },
    drawOffice('#7fc8c0', '#3d9591'),
  ),
  daniel: createPresenterScene(
    {
      ...BROWN_SKIN,
      hairColor: '#241a18',
      hairstyle: HAIRSTYLES.crop,
      shirtColor: '#fbf7ef',
      hasBeard: true,
    },
    drawCafe('#2f7a63', '#184a3f'),
  ),
  priya: createPresenterScene(
    {
      ...BROWN_SKIN,
      hairColor: '#1b141c',
      hairstyle: HAIRSTYLES.long,
      shirtColor: '#fff4e6',
      jacketColor: '#c2355b',
      hasEarrings: true,
    },
    drawStudio('#c3b5f5', '#8b78dc'),
  ),
  tom: createPresenterScene(
    {
      ...LIGHT_SKIN,
      hairColor: '#b9743a',
      hairstyle: HAIRSTYLES.quiff,
      shirtColor: '#2b3345',
      jacketColor: '#3f7d5b',
      hasBeard: true,
    },
    drawStudio('#8fc1ee', '#4f8bcb'),
  ),
  hannah: createPresenterScene(
    {
      ...LIGHT_SKIN,
      hairColor: '#a8402a',
      hairstyle: HAIRSTYLES.bob,
      shirtColor: '#23283b',
      hasGlasses: true,
    },
    drawStudio('#ffd873', '#f2a93b'),
  ),
  jun: createPresenterScene(
    {
      ...LIGHT_SKIN,
      hairColor: '#191a22',
      hairstyle: HAIRSTYLES.fringe,
      shirtColor: '#e8633c',
      hasGlasses: true,
    },
    drawOffice('#b4c4ee', '#7489cf'),
  ),
  sofia: createPresenterScene(
    {
      ...TAN_SKIN,
      hairColor: '#4a2a1e',
      hairstyle: HAIRSTYLES.bun,
      shirtColor: '#fff4e6',
      jacketColor: '#1f6f6b',
      hasEarrings: true,
    },
    drawCafe('#d9736a', '#a3434a'),
  ),
  'launch-site': drawLaunchSite,
  coffee: drawCoffeeTable,
  roadmap: drawRoadmapBoard,
  workshop: drawWorkshop,
  storefront: drawStorefront,
  mountains: drawMountainLake,
  'floor-plan': drawFloorPlan,
};

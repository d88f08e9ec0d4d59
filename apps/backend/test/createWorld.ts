import { openWorld, type World, type WorldOptions } from './openWorld';

export { orderOf } from './orderOf';
export { PASSWORD, START, type World } from './openWorld';

const madeInTest: World[] = [];
const madeForFile: World[] = [];
let isInTest = false;

const closeAll = async (worlds: World[]) => {
  for (const world of worlds.splice(0)) await world.close();
};

beforeEach(() => {
  isInTest = true;
});

afterEach(() => {
  isInTest = false;
  return closeAll(madeInTest);
});

afterAll(() => closeAll(madeForFile));

/** A world that is removed after the test that made it, or after the file when `beforeAll` did. */
export const createWorld = async (options?: WorldOptions): Promise<World> => {
  const world = await openWorld(options);
  (isInTest ? madeInTest : madeForFile).push(world);
  return world;
};

import { buildCatalogOption, buildDesign, buildWalls } from '@/__tests__/support/factories';
import { listContactShadowParts } from '@/scene/lighting/contactShadows';
import { createSceneState } from '@/scene/sceneState';

test.each(['clearGlass', 'mirror', 'polishedMetal'])(
  'a %s wall shows no shadow of its fittings',
  (material) => {
    const walls = buildWalls(buildCatalogOption({ material: 'wood' }), buildCatalogOption({ material }));

    const parts = listContactShadowParts(createSceneState(buildDesign({ walls })));

    expect(parts.map((part) => part.group)).toEqual(['left', 'right']);
  },
);

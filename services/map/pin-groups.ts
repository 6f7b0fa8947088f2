import Supercluster from 'supercluster';
import { MAP, ZOOM } from '@/constants/map';
import type { Patch, Pin, PinTree } from '@/domain/map/pin-tree';
import { boundsOf, cameraFitting, type Viewport } from '@/domain/map/viewport';
import type { Position } from '@/domain/records/fields';

/** What one marker stands for. */
export interface PinGroup extends Position {
  count: number;
  pins(): Pin[];
}

type Tally = Pick<Patch, 'count' | 'latSum' | 'lngSum'>;

// A phone's map reports zoom 16 as 15.999.
const ROUNDING = 0.05;

const stepOf = (zoom: number) => Math.min(Math.floor(zoom + ROUNDING), ZOOM.closest);

function cluster(patches: Patch[], zoom: number): PinGroup[] {
  const clusters = new Supercluster<{ patch: Patch }, Tally>({
    minZoom: zoom,
    maxZoom: zoom,
    extent: 256,
    radius: MAP.clusterRadius,
    nodeSize: 16,
    map: ({ patch: { count, latSum, lngSum } }) => ({ count, latSum, lngSum }),
    reduce(sum, { count, latSum, lngSum }) {
      sum.count += count;
      sum.latSum += latSum;
      sum.lngSum += lngSum;
    },
  }).load(
    patches.map((patch) => ({
      type: 'Feature',
      properties: { patch },
      geometry: { type: 'Point', coordinates: [patch.lngSum / patch.count, patch.latSum / patch.count] },
    })),
  );

  return clusters.getClusters([-180, -90, 180, 90], zoom).map(({ properties }) => {
    const { count, latSum, lngSum } = 'patch' in properties ? properties.patch : properties;
    return {
      count,
      lat: latSum / count,
      lng: lngSum / count,
      pins() {
        if ('patch' in properties) return properties.patch.pins();
        return clusters.getLeaves(properties.cluster_id, Infinity).flatMap((leaf) => leaf.properties.patch.pins());
      },
    };
  });
}

/**
 * Clusters only what is in view, at only its zoom. A supercluster index cannot be changed, so one of the whole region
 * would have to be built again whenever anyone is seen somewhere new.
 */
export function groupsIn(tree: PinTree, viewport: Viewport, zoom = stepOf(viewport.zoom)): PinGroup[] {
  const bounds = boundsOf(viewport, MAP.margin, 2 * MAP.margin);
  const patches = tree.patchesIn(bounds, zoom);
  // Clusters grow from the fullest patches, so they keep their places as the map is dragged.
  const groups = cluster(
    patches.sort((a, b) => b.count - a.count),
    zoom,
  );
  return groups.length > MAP.mostGroups ? groupsIn(tree, viewport, zoom - 1) : groups;
}

/** Whether going closer could draw these pins apart. */
export function canSpread(pins: readonly Pin[], viewport: Viewport) {
  const oneMarker = { ...viewport, width: MAP.clusterRadius, height: MAP.clusterRadius };
  return stepOf(viewport.zoom) < ZOOM.closest && cameraFitting(oneMarker, pins, 0).zoom < ZOOM.closest;
}

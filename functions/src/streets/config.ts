/** A camp may lie this many metres from a way. Left to itself, Valhalla snaps to a road 35 km off and says "arrived". */
const FARTHEST_FROM_STREET = 1_000;

const upTo = (metres: number) => ({
  max_distance: metres,
  max_locations: 2,
  max_matrix_distance: 0,
  max_matrix_location_pairs: 0,
});

/** Valhalla's own config builder needs Python. The zeros are for services that it insists on and we never call. */
export const engineConfig = (tiles: string) => ({
  // Its log lines can hold positions.
  logging: { type: '' },
  // Each of Node's four worker threads keeps a cache and search labels of its own.
  mjolnir: { tile_dir: tiles, max_cache_size: 100_000_000, use_lru_mem_cache: true },
  thor: { max_reserved_labels_count_astar: 100_000, max_reserved_labels_count_bidir_astar: 100_000 },
  loki: {
    actions: ['route'],
    service_defaults: {
      search_cutoff: FARTHEST_FROM_STREET,
      radius: 0,
      minimum_reachability: 50,
      node_snap_tolerance: 5,
      street_side_tolerance: 5,
      street_side_max_distance: FARTHEST_FROM_STREET,
      heading_tolerance: 60,
      mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
      mvt_cache_min_zoom: 11,
    },
  },
  meili: { default: { breakage_distance: 2_000 } },
  service_limits: {
    auto: upTo(1_500_000),
    pedestrian: upTo(50_000),
    skadi: { max_shape: 0, min_resample: 0 },
    isochrone: { max_contours: 0, max_time_contour: 0, max_distance: 0, max_locations: 0, max_distance_contour: 0 },
    trace: {
      max_distance: 0,
      max_gps_accuracy: 0,
      max_search_radius: 0,
      max_shape: 0,
      max_alternates: 0,
      max_alternates_shape: 0,
    },
    max_reachability: 100,
    max_radius: 200,
    max_alternates: 0,
    max_exclude_locations: 0,
    max_exclude_polygons_length: 0,
  },
});

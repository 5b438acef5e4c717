// Declared here so that TypeScript does not infer types from 860 kB of JSON.

declare module 'world-atlas/countries-110m.json' {
  import type {GeometryCollection, Topology} from 'topojson-specification';

  const atlas: Topology<{countries: GeometryCollection<{name: string}>}>;
  export default atlas;
}

declare module 'world-atlas/countries-50m.json' {
  export {default} from 'world-atlas/countries-110m.json';
}

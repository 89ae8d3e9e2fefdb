import { geoPath, type GeoProjection } from 'd3-geo';
import { use } from 'react';
import { feature } from 'topojson-client';
import countriesUrl from 'world-atlas/countries-50m.json?url';

/** Natural Earth outlines (public domain), served from node_modules. */
const countriesPromise = fetch(countriesUrl)
  .then(response => response.json())
  .then(topology => feature(topology, topology.objects.countries));

export function Coastlines({
  projection,
  isDark,
}: {
  projection: GeoProjection;
  isDark: boolean;
}) {
  const outline = geoPath(projection)(use(countriesPromise)) ?? undefined;
  return (
    <path
      d={outline}
      fill={isDark ? '#26323A' : '#F5F3EA'}
      stroke={isDark ? '#3C4B55' : '#C5CCC8'}
      strokeWidth={0.6}
    />
  );
}

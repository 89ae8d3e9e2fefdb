import { fireEvent, screen } from '@testing-library/react-native';
import bundledSpecies from '../catalog/build/species.json';
import bundledSpots from '../catalog/build/spots.json';
import { listSpotNames } from './support/explore';
import { launchWithLogs } from './support/logbook-flow';
import { createLogInput } from './support/records';
import { enterText, pressControl, renderApp } from './support/render-app';
import { setUpServerProcess } from './support/server-process';
import { completeSignIn } from './support/sign-in-flow';
import { createTestDevice } from './support/test-device';

const server = setUpServerProcess();

const ENCYCLOPEDIA_ROUTE = { name: 'Encyclopedia' };
const TURTLE_LOG = createLogInput({ speciesIds: ['green-turtle'] });

function getSpeciesRoute(speciesId) {
  return { name: 'SpeciesDetail', params: { speciesId } };
}

function searchSpecies(query) {
  return enterText('Search marine life', query);
}

function listSpeciesNames() {
  return screen.getAllByTestId('species-name').map(text => text.props.children);
}

function queryImage(speciesId, variant) {
  return screen.queryByTestId(`species-image-${speciesId}-${variant}`, {
    includeHiddenElements: true,
  });
}

describe('Encyclopedia', () => {
  test.each(['whale shark', '고래상어', 'じんべえ', '鲸鲨', 'rhincodon'])(
    '"%s" finds the whale shark offline',
    async query => {
      await renderApp(createTestDevice(), { route: ENCYCLOPEDIA_ROUTE });

      await searchSpecies(query);

      expect(listSpeciesNames()).toEqual(['Whale shark']);
    },
  );

  test('a category counts and keeps only its own matches', async () => {
    await renderApp(createTestDevice(), { route: ENCYCLOPEDIA_ROUTE });
    await searchSpecies('whale');

    await pressControl('Fish · 1', 'radio');

    expect(listSpeciesNames()).toEqual(['Whale shark']);
  });

  test('a search without matches in its category offers the other categories', async () => {
    await renderApp(createTestDevice(), { route: ENCYCLOPEDIA_ROUTE });
    await pressControl(/Corals/, 'radio');
    await searchSpecies('rhincodon');

    await pressControl('Search all categories');

    expect(listSpeciesNames()).toEqual(['Whale shark']);
  });

  test('a guest sees species in colour', async () => {
    await renderApp(createTestDevice(), { route: ENCYCLOPEDIA_ROUTE });

    await searchSpecies('turtle');

    expect(queryImage('hawksbill-turtle', 'color')).toBeOnTheScreen();
  });

  test('a diver sees only collected species in colour', async () => {
    await launchWithLogs(server, ENCYCLOPEDIA_ROUTE, [TURTLE_LOG]);

    await searchSpecies('turtle');

    expect(queryImage('green-turtle', 'color')).toBeOnTheScreen();
    expect(queryImage('hawksbill-turtle', 'gray')).toBeOnTheScreen();
  });
});

describe('a species that the maintainer adds', () => {
  beforeAll(() =>
    server.callMethod(
      'pool.query',
      `INSERT INTO species
       SELECT (jsonb_populate_record(species, '{"id": "kraken", "names": {"en": "Kraken"}, "scientific_name": "Microcosmus marinus"}')).*
       FROM species WHERE id = 'giant-pacific-octopus'`,
    ),
  );

  async function openKraken() {
    await renderApp(createTestDevice({ serverUrl: server.url }), {
      route: getSpeciesRoute('kraken'),
    });
    await screen.findByText('Microcosmus marinus');
  }

  test('loads its image from the server', async () => {
    await openKraken();

    expect(queryImage('kraken', 'color').props.source).toEqual([
      { uri: `${server.url}/v1/species/kraken/image?variant=color` },
    ]);
  });

  test('has a placeholder if its image fails to load', async () => {
    await openKraken();

    fireEvent(queryImage('kraken', 'color'), 'error', {
      nativeEvent: { error: 'Not found' },
    });

    expect(queryImage('kraken', 'color')).not.toBeOnTheScreen();
  });
});

describe('Species Detail', () => {
  test('names the species in the other three languages', async () => {
    await renderApp(createTestDevice(), {
      route: getSpeciesRoute('whale-shark'),
    });

    expect(screen.getAllByText(/^(고래상어|ジンベエザメ|鲸鲨)$/)).toHaveLength(
      3,
    );
  });

  test('warns of a hazard', async () => {
    const { id } = bundledSpecies.items.find(
      ({ hazard }) => hazard === 'venomousSpines',
    );

    await renderApp(createTestDevice(), { route: getSpeciesRoute(id) });

    expect(screen.getByText(/^Venomous spines\./)).toBeOnTheScreen();
  });

  test('lists the nearest spot first once the position is known', async () => {
    const { lat, lon, speciesIds } = bundledSpots.items.find(
      ({ id }) => id === 'kr-munseom',
    );
    await renderApp(createTestDevice({ position: { lat, lon } }), {
      route: getSpeciesRoute(speciesIds[0]),
    });

    await pressControl('Sort by distance');

    await screen.findByText('Nearest first');
    expect(listSpotNames()[0]).toBe('Munseom');
  });

  test('"Show on map" opens Explore filtered by the species', async () => {
    await renderApp(createTestDevice(), {
      route: getSpeciesRoute('whale-shark'),
    });

    await pressControl('Show on map');

    expect(
      await screen.findByRole('button', { name: /Whale shark/ }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Explore' })).toBeSelected();
  });

  test('a guest who marks a species returns to it marked after signing in', async () => {
    await renderApp(createTestDevice({ serverUrl: server.url }), {
      route: getSpeciesRoute('whale-shark'),
    });

    await pressControl('Mark as seen');
    await completeSignIn(server);

    expect(await screen.findByText('Marked as seen')).toBeOnTheScreen();
  });

  test('removing the mark returns the species to uncollected', async () => {
    await launchWithLogs(server, getSpeciesRoute('whale-shark'), [], {
      seenSpecies: [{ speciesId: 'whale-shark' }],
    });

    await pressControl('Remove mark');

    expect(screen.queryByText('Your sightings')).not.toBeOnTheScreen();
  });
});

describe('Collection', () => {
  function openCollection() {
    return launchWithLogs(server, { name: 'Collection' }, [
      createLogInput({
        dateTime: '2026-05-01T09:00',
        speciesIds: ['green-turtle', 'whale-shark'],
      }),
      TURTLE_LOG,
    ]);
  }

  test('lists first sightings from newest to oldest', async () => {
    await openCollection();

    expect(listSpeciesNames()).toEqual(['Whale shark', 'Green turtle']);
  });

  test('shows the progress of each category', async () => {
    await openCollection();

    expect(
      screen.getByRole('progressbar', {
        name: /^Reptiles: 1 of \d+ collected$/,
      }),
    ).toBeOnTheScreen();
  });
});

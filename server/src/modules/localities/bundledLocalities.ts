import {z} from 'zod';
import {loadBundledDataset} from '../../database/bundledDataset';
import type {Database} from '../../database/database';
import {namedRowSchema, parseCsvRows, readDataFile} from '../../search/dataFile';
import {
  deleteDuplicateLocalities,
  inferTranslations,
  saveLocalities,
  type LocalityDraft,
} from './localityRows';

const placeSchema = namedRowSchema.pick({name: true, aliases: true}).extend({
  lat: z.coerce.number(),
  lng: z.coerce.number(),
});
const townSchema = placeSchema.extend({
  /** 0 when the cell is empty. */
  geonameId: z.coerce.number(),
  stateCode: z.string(),
  population: z.coerce.number(),
});
const citySchema = namedRowSchema.extend({geonameId: z.coerce.number()});
const neighbourhoodSchema = placeSchema.extend({city: z.string(), nameDevanagari: z.string()});

type Town = z.infer<typeof townSchema>;
type City = z.infer<typeof citySchema>;
type Neighbourhood = z.infer<typeof neighbourhoodSchema>;

// GeoNames gives some villages their district's population. The larger cities are in cities.csv.
const MAX_UNLISTED_TOWN_POPULATION = 250_000;

// Population only orders results, so an estimate is enough.
const NEIGHBOURHOOD_SHARE_OF_CITY = 0.02;

function buildTownDraft(town: Town, cities: City[]): LocalityDraft {
  const city = cities.find(({geonameId}) => geonameId === town.geonameId);
  if (city) {
    return {
      ...town,
      ...city,
      id: town.geonameId,
      aliases: [...city.aliases, town.name, ...town.aliases],
    };
  }
  return {
    ...town,
    ...inferTranslations(town.name, town.aliases),
    id: town.geonameId,
    population: Math.min(town.population, MAX_UNLISTED_TOWN_POPULATION),
  };
}

function buildNeighbourhoodDraft(
  neighbourhood: Neighbourhood,
  cities: City[],
  townsById: Map<number, Town>,
): LocalityDraft {
  const city = cities.find(({name}) => name === neighbourhood.city);
  const town = city && townsById.get(city.geonameId);
  if (!town) {
    throw new Error(
      `Neighbourhood "${neighbourhood.name}" has unknown city "${neighbourhood.city}"`,
    );
  }
  return {
    ...neighbourhood,
    id: 0,
    nameHi: neighbourhood.nameDevanagari,
    nameMr: neighbourhood.nameDevanagari,
    city,
    stateCode: town.stateCode,
    population: Math.round(town.population * NEIGHBOURHOOD_SHARE_OF_CITY),
  };
}

export async function loadBundledLocalities(database: Database): Promise<void> {
  const [townsCsv, citiesCsv, neighbourhoodsCsv] = await Promise.all([
    readDataFile('localities/towns.csv'),
    readDataFile('localities/cities.csv'),
    readDataFile('localities/neighbourhoods.csv'),
  ]);
  const content = townsCsv + citiesCsv + neighbourhoodsCsv;

  await loadBundledDataset(database, 'localities', content, async transaction => {
    const towns = parseCsvRows(townsCsv, townSchema);
    const townsById = new Map(towns.map(town => [town.geonameId, town]));
    const cities = parseCsvRows(citiesCsv, citySchema);
    // Neighbourhoods come last to get the lowest ids, which deleteDuplicateLocalities keeps.
    const drafts = [
      ...towns.map(town => buildTownDraft(town, cities)),
      ...parseCsvRows(neighbourhoodsCsv, neighbourhoodSchema).map(neighbourhood =>
        buildNeighbourhoodDraft(neighbourhood, cities, townsById),
      ),
    ].map((draft, index) => ({...draft, id: draft.id || -(index + 1)}));

    await transaction.deleteFrom('localities').where('isBundled', '=', true).execute();
    await saveLocalities(transaction, drafts, {isBundled: true});
    await deleteDuplicateLocalities(transaction);
  });
}

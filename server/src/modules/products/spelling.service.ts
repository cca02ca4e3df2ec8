import type {Page} from '@gallihaat/models/pagination';
import type {Database} from '../../database/database';
import {isEmptyPage, type SerializedPage} from '../../http/serializedPage';
import {buildVocabulary, correctSpelling, type Vocabulary} from '../../search/spelling';

// Default products change only at start-up.
const vocabularies = new WeakMap<Database, Vocabulary>();

/** The words of the default products' names and aliases, everyday products first. */
async function loadProductVocabulary(database: Database): Promise<Vocabulary> {
  let vocabulary = vocabularies.get(database);
  if (!vocabulary) {
    const products = await database
      .selectFrom('globalProducts')
      .select('searchTerms')
      .where('isDefault', '=', true)
      .orderBy('position')
      .execute();
    vocabulary = buildVocabulary(products.map(product => product.searchTerms));
    vocabularies.set(database, vocabulary);
  }
  return vocabulary;
}

/** Runs `search`. When it finds nothing, runs it again with the typing errors of `query` corrected. */
export async function searchWithSpellingFallback<
  Input extends {query?: string},
  Result extends Page<unknown> | SerializedPage,
>(database: Database, input: Input, search: (input: Input) => Promise<Result>): Promise<Result> {
  const page = await search(input);
  if (!isEmptyPage(page) || !input.query) {
    return page;
  }
  const query = correctSpelling(input.query, await loadProductVocabulary(database));
  return query === input.query ? page : search({...input, query});
}

import type {AppDependencies} from '../../server/src/context';

export async function seedDatabase(
  _dependencies: Omit<AppDependencies, 'clock' | 'mailer'>,
): Promise<void> {}

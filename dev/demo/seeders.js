import { seedStock } from './stock';

/** The seeders of the demo pharmacy. Each may use the records of those before it. */
export const SEEDERS = [seedStock];

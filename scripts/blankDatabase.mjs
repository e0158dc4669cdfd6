import { PGlite } from '@electric-sql/pglite';

await (await PGlite.create('dist/blank-database')).close();

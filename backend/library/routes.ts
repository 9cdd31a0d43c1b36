import { groupedBy } from '../../domain/library/derived';
import type { MediaField } from '../../domain/model/item';
import { route } from '../http/route';

export const libraryRoutes = [
  route({
    method: 'GET',
    path: '/library/credits',
    access: 'both',
    async handle({ services }) {
      const media = await services.db
        .selectFrom('importedMedia')
        .select(['field', 'credit', 'licence', 'origin'])
        .orderBy('credit')
        .orderBy('origin')
        .execute();
      const count = (field: MediaField): number => media.filter(row => row.field === field).length;
      const groups = groupedBy(media, ({ credit, licence }) =>
        credit || licence ? [`${credit}\t${licence}`] : [],
      );
      const credits = [...groups.values()].map(rows => ({
        credit: rows[0]?.credit,
        licence: rows[0]?.licence,
        fileCount: rows.length,
        origins: [...new Set(rows.map(row => row.origin).filter(Boolean))],
      }));
      return {
        photoCount: count('photoKey'),
        recordingCount: count('audioKey'),
        videoCount: count('videoKey'),
        credits: credits.sort((a, b) => b.fileCount - a.fileCount),
      };
    },
  }),
];

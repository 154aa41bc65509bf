import type { LegalUrls } from '@app/mobile/src/services/legalUrls';

export const SAMPLE_LEGAL_URLS: LegalUrls = {
  terms: 'https://example.com/terms',
  privacy: 'https://example.com/privacy',
};

import { BUILD_CONFIG } from '@/constants/buildConfig';

export function getPublicUrl(): string {
  if (!BUILD_CONFIG.publicUrl) throw new Error('PUBLIC_URL was not set at build time');
  return BUILD_CONFIG.publicUrl;
}

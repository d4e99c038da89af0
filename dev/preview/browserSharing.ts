import type { SharedFile, Sharing } from '../../apps/mobile/src/services/services.ts';

export async function downloadFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export const browserSharing: Sharing = {
  copyText: (text) => navigator.clipboard.writeText(text),
  shareText: async (text) => alert(`A phone opens its share sheet with this text:\n\n${text}`),
  shareFile: downloadFile,
  // A download belongs to the user, and a page cannot delete it.
  deleteSharedFiles: () => Promise.resolve(),
  openUrl: async (url) => void open(url, '_blank', 'noopener'),
  openSystemSettings: async () => alert('A phone opens its settings for this app.'),
};

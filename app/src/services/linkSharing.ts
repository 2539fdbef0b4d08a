import { Platform, Share } from 'react-native';

interface SharedLink {
  title: string;
  url: string;
}

export interface LinkSharingService {
  /** Resolves with `copied` if the link went to the clipboard because there is no share sheet. */
  shareLink: (link: SharedLink) => Promise<'offered' | 'copied'>;
}

export const linkSharing: LinkSharingService = {
  async shareLink({ title, url }) {
    // Android ignores `url`.
    await Share.share(Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` });
    return 'offered';
  },
};

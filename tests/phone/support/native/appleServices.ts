import fs from 'node:fs';

import { device } from '../device';
import { fileUri, listChildren } from '../disk';
import { owner, threadCall } from './fileCalls';

const SCRIPT_OF_LANGUAGE = { 'en-US': 'Latin', 'ja-JP': 'Japanese', 'zh-Hans': 'Chinese', 'ko-KR': 'Korean' };

const CoordinatedFiles = {
  pickFolder: () =>
    owner.async(null, () => {
      const folder = device.nextFolder;
      device.nextFolder = null;
      return folder ? { uri: device.grantFolder(folder), bookmark: btoa(fileUri(folder.path)) } : undefined;
    }),

  resolve: (bookmark: string) =>
    owner.async(null, () => {
      const folder = device.locate(atob(bookmark)).path;
      fs.statSync(folder);
      if (!device.lastingGrants.has(`bookmark ${folder}`)) throw new Error('The grant was withdrawn');
      owner.grants.add(folder);
      return { uri: `${fileUri(folder)}/`, bookmark };
    }),

  list: (uri: string) => threadCall('read', 'list', uri, () => listChildren(device.pathOf(uri))),

  async copy(from: string, to: string) {
    const source = await threadCall('read', 'copy', from, () => {
      const { path, readable } = device.locate(from);
      if (!readable || (device.isInCloud(path) && !device.online))
        throw new Error(`'${from}' couldn’t be opened`);
      return path;
    });
    await threadCall('write', 'copy', to, () => device.disk.copy(source, device.pathOf(to, 'writable')));
  },

  cancel() {},
};

const VisionText = {
  recognize: async (uri: string, [language]: string[]) =>
    device.recognizeText(device.pathOf(uri), SCRIPT_OF_LANGUAGE[language]),
};

/** The native halves of modules/apple-services. */
export const appleServices = { CoordinatedFiles, VisionText };

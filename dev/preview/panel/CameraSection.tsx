import { useState } from 'react';

import { SCENE_NAMES, type SceneName } from '../../scenes';
import {
  createFileSource,
  createSceneSource,
  DEFAULT_SCENE_NAME,
} from '../device/photoSources';
import {
  Checkbox,
  FileInput,
  Section,
  Select,
  type SettingsSectionProps,
} from './controls';

export function CameraSection({
  device: { camera },
  settings,
  onChange,
}: SettingsSectionProps) {
  const [sceneName, setSceneName] = useState(DEFAULT_SCENE_NAME);

  function selectScene(name: SceneName) {
    setSceneName(name);
    camera.setPhotoSource(createSceneSource(name));
  }

  async function selectFile(file: File) {
    camera.setPhotoSource(await createFileSource(file));
  }

  return (
    <Section title="Camera">
      <Select
        label="Scene"
        options={SCENE_NAMES}
        value={sceneName}
        onChange={selectScene}
      />
      <FileInput
        key={sceneName}
        label="Photo file"
        accept="image/jpeg,image/png,image/webp"
        onSelect={selectFile}
      />
      <Checkbox
        label="Break the embedded camera"
        value={settings.isCameraBroken}
        onChange={isCameraBroken => onChange({ isCameraBroken })}
      />
    </Section>
  );
}

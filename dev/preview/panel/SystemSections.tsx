import {
  PALETTE_NAMES,
  SCREEN_SIZE_NAMES,
  TEXT_SIZE_NAMES,
} from '../displayOptions';
import { PERMISSION_LABELS, PERMISSION_NAMES } from '../previewSettings';
import {
  Checkbox,
  Section,
  Select,
  type SettingsSectionProps,
} from './controls';

export function SystemSections({
  device,
  settings,
  onChange,
}: SettingsSectionProps) {
  return (
    <>
      <Section title="Phone">
        <div className="row">
          <Checkbox
            label="Offline"
            value={settings.isOffline}
            onChange={isOffline => onChange({ isOffline })}
          />
          <Checkbox
            label="App in background"
            value={settings.isInBackground}
            onChange={isInBackground => onChange({ isInBackground })}
          />
        </div>
        <div className="row">
          <button onClick={() => device.backButton.pressBack()}>
            Android Back
          </button>
          <button onClick={() => device.screenshotDetector.takeScreenshot()}>
            Report a screenshot
          </button>
          <a href="/">Restart app</a>
          <a href="/?erase">Erase phone</a>
          <a href="/" target="_blank" rel="noopener">
            Second phone
          </a>
        </div>
      </Section>
      <Section title="Display">
        <div className="row">
          <Select
            label="Palette"
            options={PALETTE_NAMES}
            value={settings.palette}
            onChange={palette => onChange({ palette })}
          />
          <Select
            label="Size"
            options={SCREEN_SIZE_NAMES}
            value={settings.screenSize}
            onChange={screenSize => onChange({ screenSize })}
          />
          <Select
            label="Text"
            options={TEXT_SIZE_NAMES}
            value={settings.textSize}
            onChange={textSize => onChange({ textSize })}
          />
          <Checkbox
            label="Reduce motion"
            value={settings.isReducedMotion}
            onChange={isReducedMotion => onChange({ isReducedMotion })}
          />
          <Checkbox
            label="Screen reader"
            value={settings.isScreenReaderEnabled}
            onChange={isScreenReaderEnabled =>
              onChange({ isScreenReaderEnabled })
            }
          />
        </div>
      </Section>
      <Section title="Permissions">
        <div className="row">
          {PERMISSION_NAMES.map(name => (
            <Checkbox
              key={name}
              label={PERMISSION_LABELS[name]}
              value={settings.deniedPermissions[name] ?? false}
              onChange={isDenied =>
                onChange({
                  deniedPermissions: {
                    ...settings.deniedPermissions,
                    [name]: isDenied,
                  },
                })
              }
            />
          ))}
        </div>
      </Section>
    </>
  );
}

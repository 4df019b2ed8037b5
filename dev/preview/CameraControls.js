import { CAMERA_SAMPLES, SAMPLE_BILL } from '../standIns/scanSamples';

/** Chooses what the stand-in camera sees. */
export const CameraControls = ({ controls, state }) => (
  <>
    <label>
      <select onChange={event => controls.update(CAMERA_SAMPLES[event.target.value])}>
        {Object.keys(CAMERA_SAMPLES).map(name => (
          <option key={name}>{name}</option>
        ))}
      </select>{' '}
      In front of the camera
    </label>
    <label>
      <input
        type="checkbox"
        checked={state.photoText.lines.length > 0}
        onChange={event =>
          controls.update({ photoText: event.target.checked ? SAMPLE_BILL : { lines: [] } })
        }
      />{' '}
      Bill photos are readable
    </label>
  </>
);

import { presentBuildApp } from './buildApp';
import { presentCallContact } from './callContact';
import { presentCreateEvent } from './createEvent';
import { presentDeviceCommand } from './deviceCommand';
import { presentEditApp } from './editApp';
import { presentSetReminder } from './setReminder';
import type { Action } from '../../../types/api';
import type { ActionPresentation, PresenterContext } from '../types';

export function presentAction(action: Action, context: PresenterContext): ActionPresentation {
  switch (action.type) {
    case 'set_reminder':
      return presentSetReminder(action, context);
    case 'create_event':
      return presentCreateEvent(action, context);
    case 'call_contact':
      return presentCallContact(action, context);
    case 'device_command':
      return presentDeviceCommand(action);
    case 'build_app':
      return presentBuildApp(action);
    case 'edit_app':
      return presentEditApp(action);
  }
}

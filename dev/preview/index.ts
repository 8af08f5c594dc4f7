import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';

import { Workbench } from './panel/Workbench';
import { startPhone } from './startPhone';

const MIN_WORKBENCH_WIDTH = 860;

if (window.innerWidth >= MIN_WORKBENCH_WIDTH) registerRootComponent(Workbench);
else void startPhone();

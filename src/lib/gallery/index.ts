import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { namedCopy } from '../share/namedCopy';
import type { AddToGallery } from './types';

const ADD_ONLY = true;

export const addToGallery: AddToGallery = async (file) => {
    const { granted } = await requestPermissionsAsync(ADD_ONLY, []);
    if (granted) await Asset.create(await namedCopy(file));
    return granted;
};

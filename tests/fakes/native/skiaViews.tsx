import { Component } from 'react';
import { View } from 'react-native';

const pictures = new Map();
let views = 0;

function hold(nativeId: number, picture) {
    pictures.get(nativeId)?.ref.delete();
    // The native view takes a reference of its own, which outlives the caller's.
    if (picture) pictures.set(nativeId, { ref: picture.ref.clone() });
    else pictures.delete(nativeId);
}

globalThis.SkiaViewApi = { setJsiProperty: (nativeId, _name, picture) => hold(nativeId, picture) };

export class SkiaPictureView extends Component {
    nativeId = ++views;

    componentWillUnmount() {
        hold(this.nativeId, null);
    }

    render() {
        return <View testID="skia view" nativeID={String(this.nativeId)} />;
    }
}

/** Draws what a rendered "skia view" is showing. */
export function drawView(view, canvas) {
    const picture = pictures.get(Number(view.props.nativeID));
    if (picture) canvas.drawPicture(picture);
}

import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Clip } from '@/core/guide/model';
import type { Editor } from '@/core/markup/editor/Editor';
import { showToast } from '@/stores/prompts';
import { ClipView } from '../capture/ClipView';
import { ClipCovers } from '../player/ClipCovers';
import { IconButton } from '../ui/IconButton';
import { DARK } from '../ui/look';

const { tw } = DARK;

/** Plays the clip under its covers, so the author sees whether a secret slips out from them. */
export function ClipPreview({ editor, clip }: { editor: Editor; clip: Clip }): ReactNode {
    const [playing, setPlaying] = useState(false);
    const view = useStore(editor.store, (state) => state.view);
    const annotations = useStore(editor.store, (state) => state.history.present.annotations);
    return (
        <>
            {playing && (
                <View style={tw`absolute inset-0 overflow-hidden`}>
                    <View style={[tw`absolute`, view]}>
                        <ClipView
                            playing
                            clip={clip}
                            style={tw`absolute inset-0`}
                            onStop={() => setPlaying(false)}
                            onError={() => {
                                setPlaying(false);
                                showToast('Media unavailable');
                            }}
                        />
                        <ClipCovers step={{ ...editor.setup.picture, annotations }} />
                    </View>
                </View>
            )}
            <IconButton
                disc
                label={playing ? 'Stop the clip' : 'Play the clip with its redactions'}
                icon={playing ? 'stop' : 'play'}
                size={20}
                style={tw`absolute bottom-3 left-3`}
                onPress={() => setPlaying(!playing)}
            />
        </>
    );
}

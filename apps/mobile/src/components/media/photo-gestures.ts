import { Animated, Platform, type GestureResponderEvent } from 'react-native';
import { AT_REST, confined, moved, type Point, type Pose, type Size } from './zoom';

const CLOSER = 2.5;
const DOUBLE_TAP_MS = 300;
const TAP_SLOP = 10;
const SWIPE_DISTANCE = 60;

export interface Scene {
  photo: Size;
  /** The whole window, so that a touch's place on the page is its place on the stage. */
  stage: Size;
  isStill: boolean;
  onSwipe: (step: number) => void;
  onZoom: (isZoomed: boolean) => void;
}

interface Grip extends Point {
  fingers: number;
  spread: number;
}

function gripOf({ nativeEvent }: GestureResponderEvent, { width, height }: Size): Grip {
  const [one = nativeEvent, other = one] = nativeEvent.touches;
  return {
    fingers: nativeEvent.touches.length,
    x: (one.pageX + other.pageX - width) / 2,
    y: (one.pageY + other.pageY - height) / 2,
    spread: Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY) || 1,
  };
}

/** Swipe, pinch, drag and double tap in one responder, so none of them can steal from another. */
export class PhotoGestures {
  private readonly scale = new Animated.Value(1);
  private readonly offset = new Animated.ValueXY();
  readonly transform = [...this.offset.getTranslateTransform(), { scale: this.scale }];
  private pose = AT_REST;
  private grip: Grip = { x: 0, y: 0, fingers: 0, spread: 1 };
  private travel = 0;
  private hasPinched = false;
  private tappedAt = 0;

  handlers(scene: Scene) {
    return {
      onStartShouldSetResponder: () => true,
      onResponderGrant: (event: GestureResponderEvent) => {
        this.grip = gripOf(event, scene.stage);
        this.travel = 0;
        this.hasPinched = false;
      },
      onResponderMove: (event: GestureResponderEvent) =>
        this.follow(gripOf(event, scene.stage), scene),
      onResponderRelease: () => this.release(scene),
      onResponderTerminate: () => this.settle(this.pose, scene),
    };
  }

  toggleZoom(scene: Scene, at: Point = AT_REST): void {
    this.settle(this.pose.scale > 1 ? AT_REST : moved(AT_REST, at, at, CLOSER), scene);
  }

  reset(): void {
    this.place(AT_REST);
  }

  private follow(grip: Grip, { photo, stage }: Scene): void {
    const from = this.grip;
    this.grip = grip;
    // A finger that lands or lifts moves the midpoint, and should not move the photo.
    if (grip.fingers !== from.fingers) return;
    this.travel += Math.hypot(grip.x - from.x, grip.y - from.y);
    this.hasPinched ||= grip.fingers > 1;
    const pose = moved(this.pose, from, grip, grip.spread / from.spread);
    const isSwipe = pose.scale === 1 && !this.hasPinched;
    this.place(isSwipe ? { ...pose, y: 0 } : confined(pose, photo, stage));
  }

  private release(scene: Scene): void {
    const { pose } = this;
    const isTap = this.travel < TAP_SLOP && !this.hasPinched;
    const isSecondTap = isTap && Date.now() - this.tappedAt < DOUBLE_TAP_MS;
    this.tappedAt = isTap && !isSecondTap ? Date.now() : 0;
    if (isSecondTap) return this.toggleZoom(scene, this.grip);
    this.settle(pose, scene);
    if (pose.scale === 1 && Math.abs(pose.x) > SWIPE_DISTANCE) scene.onSwipe(-Math.sign(pose.x));
  }

  private place(pose: Pose): void {
    this.pose = pose;
    this.scale.setValue(pose.scale);
    this.offset.setValue({ x: pose.x, y: pose.y });
  }

  private settle(wanted: Pose, { photo, stage, isStill, onZoom }: Scene): void {
    this.pose = confined(wanted, photo, stage);
    const { scale, x, y } = this.pose;
    const motion = { duration: isStill ? 0 : 160, useNativeDriver: Platform.OS !== 'web' };
    Animated.timing(this.scale, { ...motion, toValue: scale }).start();
    Animated.timing(this.offset, { ...motion, toValue: { x, y } }).start();
    onZoom(scale > 1);
  }
}

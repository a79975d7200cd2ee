<?xml version="1.0" encoding="utf-8"?>
<!-- The glyph of src/assets/icon.svg. Its 1024-unit canvas fills the visible 72 dp of the 108 dp layer. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1536"
    android:viewportHeight="1536">
    <group
        android:translateX="256"
        android:translateY="256">
        <path
            android:pathData="M296 424A216 216 0 0 1 728 424C728 540 656 578 618 636C584 688 592 730 558 776C518 830 436 832 392 784"
            android:strokeWidth="72"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M512 342A92 92 0 0 1 604 434C604 524 540 598 452 622C438 626 430 610 441 601C470 577 490 552 496 525A92 92 0 0 1 512 342Z" />
    </group>
</vector>

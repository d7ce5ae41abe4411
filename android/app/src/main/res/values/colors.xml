<resources>
    <color name="bootsplash_background">#f8f5ee</color>
    <color name="brand">#2d4690</color>
    <color name="accent">@color/brand</color>
</resources>

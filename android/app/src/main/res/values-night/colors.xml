<resources>
    <color name="bootsplash_background">#14161e</color>
    <color name="accent">#a3b6f2</color>
</resources>
